import protobuf from 'protobufjs';

/** The fields of onnx.proto that are read here. Weights stay views into the file's bytes. */
const schema = protobuf
  .parse(
    `
  syntax = "proto2";
  message Model { optional int64 irVersion = 1; optional Graph graph = 7; repeated bytes opsets = 8; }
  message Graph {
    repeated Node nodes = 1; optional string name = 2; repeated Tensor weights = 5;
    repeated Value inputs = 11; repeated Value outputs = 12;
  }
  message Node {
    repeated string inputs = 1; repeated string outputs = 2; optional string name = 3;
    optional string op = 4; repeated Attribute attributes = 5; optional string domain = 7;
  }
  message Attribute {
    optional string name = 1; optional float f = 2; optional int64 i = 3; optional bytes s = 4;
    optional bytes t = 5; repeated float floats = 7; repeated int64 ints = 8; repeated bytes strings = 9;
    optional int32 type = 20;
  }
  message Tensor {
    repeated int64 dims = 1; optional int32 type = 2; optional bytes floats = 4; optional bytes int32s = 5;
    optional bytes int64s = 7; optional string name = 8; optional bytes raw = 9;
  }
  message Value { optional string name = 1; optional Type type = 2; }
  message Type { optional TensorType tensor = 1; }
  message TensorType { optional int32 element = 1; optional bytes shape = 2; }
`,
  )
  .root.lookupType('Model');

export const FLOAT = 1;
export const INT64 = 7;

export interface Attribute {
  name: string;
  type: number;
  i?: number;
  f?: number;
  ints?: number[];
}

export interface GraphNode {
  op: string;
  inputs: string[];
  outputs: string[];
  attributes: Attribute[];
}

export interface Weight {
  name: string;
  type: number;
  dims: number[];
  raw: Uint8Array;
}

interface Value {
  name: string;
  type?: { tensor: { element: number } };
}

export interface Model {
  irVersion: number;
  opsets: Uint8Array[];
  graph: { name: string; nodes: GraphNode[]; weights: Weight[]; inputs: Value[]; outputs: Value[] };
}

export const decodeModel = (file: Uint8Array) => schema.decode(file) as unknown as Model;

/**
 * A model of its own that computes `outputs`. The inner tensors named in `given`, all of floats,
 * become inputs, so whatever led up to them is left out.
 */
export function cutModel(
  { irVersion, opsets, graph }: Model,
  given: string[],
  outputs: string[],
): Uint8Array {
  const known = new Set(given.filter((name) => !outputs.includes(name)));
  const needed = new Set(outputs);
  const nodes = graph.nodes.toReversed().filter((node) => {
    const isNeeded = node.outputs.some((name) => needed.has(name) && !known.has(name));
    if (isNeeded) node.inputs.forEach((name) => needed.add(name));
    return isNeeded;
  });
  const inputs = [
    ...graph.inputs,
    ...[...known].map((name) => ({ name, type: { tensor: { element: FLOAT } } })),
  ];
  const isUsed = ({ name }: { name: string }) => needed.has(name);
  const part: Model['graph'] = {
    name: 'part',
    nodes: nodes.reverse(),
    weights: graph.weights.filter(isUsed),
    inputs: inputs.filter(isUsed),
    outputs: outputs.map((name) => ({ name })),
  };
  return schema.encode({ irVersion, opsets, graph: part }).finish();
}
