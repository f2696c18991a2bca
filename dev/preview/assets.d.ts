// vite/client is not used, because it types *.webp as a URL and the app types it as an asset id.
declare module '*.css';

declare module '*.svg' {
  const url: string;
  export default url;
}

declare module '*?url' {
  const url: string;
  export default url;
}
