/** Where the sync server runs, such as 'https://sync.example.org'. While empty, the app offers no sync. */
export const BACKEND_ADDRESS: string = '';
