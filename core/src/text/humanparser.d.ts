declare module 'humanparser' {
  const parser: {
    parseName(
      name: string,
      options?: Record<string, string[]>,
    ): { firstName?: string; lastName?: string };
  };
  export default parser;
}
