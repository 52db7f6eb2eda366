/// <reference types="nativewind/types" />

declare module '*.css';

declare module '*.otf' {
  const assetId: number;
  export default assetId;
}
