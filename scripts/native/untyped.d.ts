declare module 'plist' {
  export function parse(xml: string): Record<string, unknown>;
}

declare module 'xcode' {
  type Section<Item> = Record<string, Item>;
  type BuildPhase = {files: {value: string}[]};

  export function project(file: string): {
    parseSync(): void;
    pbxBuildFileSection(): Section<{fileRef: string}>;
    pbxFileReferenceSection(): Section<{path: string}>;
    pbxSourcesBuildPhaseObj(): BuildPhase;
    pbxResourcesBuildPhaseObj(): BuildPhase;
  };
}
