/** A global that Hermes provides and React Native's type declarations omit. */
declare function atob(base64: string): string;
