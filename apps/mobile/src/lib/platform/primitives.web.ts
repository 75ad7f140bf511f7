export { noblePrimitives as primitives } from "@ecmw/store";
