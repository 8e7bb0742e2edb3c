export * from "../dev/samples/builders";
