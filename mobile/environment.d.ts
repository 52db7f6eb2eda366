/// <reference types="nativewind/types" />

declare module '*.css';

declare module '*.otf' {
  const assetId: number;
  export default assetId;
}

declare module '*.woff2' {
  const url: string;
  export default url;
}
