export type * from "./devices";
export * from "./wav";
