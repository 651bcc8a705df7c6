export * from "./address";
export * from "./deliveryLog";
export * from "./disk";
export * from "./domain";
export * from "./limits";
export * from "./record";
export * from "./version";
export * from "./wire";
