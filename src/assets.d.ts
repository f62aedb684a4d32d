declare module '*.wav' {
  /** An asset id on a device, and an address in a browser. */
  const source: number | string;
  export default source;
}
