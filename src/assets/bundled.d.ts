// Metro bundles a style sheet for the web.
declare module '*.css';

declare module '*.ttf' {
  const asset: number;
  export default asset;
}
