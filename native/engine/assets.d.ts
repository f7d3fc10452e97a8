// Metro gives an asset as its number in the registry.
declare module "@/assets/engine/*" {
  const asset: number;
  export default asset;
}
