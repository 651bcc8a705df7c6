export * from "./disk";
export * from "./json";
export * from "./revisions";
