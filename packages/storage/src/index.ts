export * from "./disk";
export * from "./json";
export * from "./revisions";
export * from "./storedFormat";
