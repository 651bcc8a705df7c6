export * from "./address";
export * from "./domain";
export * from "./limits";
export * from "./subject";
export * from "./replies";
export { anyCaseObject, bare, looseList } from "./spellings";
export * from "./text";
export * from "./version";
export * from "./wire";
