/// <reference types="nativewind/types" />

// Metro resolves an imported asset to its numeric registry id.
declare module '*.ttf' {
  const asset: number;
  export default asset;
}

declare module '*.jpg' {
  const asset: number;
  export default asset;
}
