declare module '*.ttf' {
  const asset: number;
  export default asset;
}

declare module '*.css';

/** Named in metro.config.js. */
declare module 'expo-sqlite-file-layer' {
  export const AccessHandlePoolVFS: {
    prototype: Record<'jWrite' | 'jTruncate' | 'jSync' | 'jDelete', (...args: unknown[]) => number>;
  };
}
