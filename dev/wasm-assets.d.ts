// Metro resolves an imported asset to a reference that `Asset.fromModule` accepts.
declare module '*.wasm' {
  const assetReference: string;
  export default assetReference;
}
