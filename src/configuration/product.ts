/** The one-time purchase that unlocks everything. It has this id in both stores. */
export const PRODUCT_ID = 'com.basketballreferee.full';
