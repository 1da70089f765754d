declare module '*.wasm' {
  /** The URL at which Metro serves the file. */
  const url: string;
  export default url;
}
