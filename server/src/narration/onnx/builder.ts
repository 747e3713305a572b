import { FLOAT, INT64, type Attribute, type GraphNode, type Model } from './graph';

const ATTRIBUTE_TYPE = { int: 2, ints: 7 };

/** Writes nodes that stand in for one node of a model. Tensors are passed around by name. */
export class NodeBuilder {
  readonly nodes: GraphNode[] = [];
  private count = 0;

  constructor(
    private readonly model: Model,
    private readonly prefix: string,
  ) {}

  op(op: string, inputs: string[], settings: Record<string, number | number[]> = {}): string {
    const attributes = Object.entries(settings).map(([name, value]): Attribute =>
      Array.isArray(value)
        ? { name, type: ATTRIBUTE_TYPE.ints, ints: value }
        : { name, type: ATTRIBUTE_TYPE.int, i: value },
    );
    const output = this.newName();
    this.nodes.push({ op, inputs, outputs: [output], attributes });
    return output;
  }

  ints(...values: number[]): string {
    return this.weight(INT64, [values.length], BigInt64Array.from(values, BigInt));
  }

  floats(dims: number[], values: number[]): string {
    return this.weight(FLOAT, dims, Float32Array.from(values));
  }

  reshape(tensor: string, ...dims: number[]): string {
    return this.op('Reshape', [tensor, this.ints(...dims)]);
  }

  private weight(type: number, dims: number[], { buffer }: Float32Array | BigInt64Array): string {
    const name = this.newName();
    this.model.graph.weights.push({ name, type, dims, raw: new Uint8Array(buffer) });
    return name;
  }

  private newName() {
    return `${this.prefix}/${this.count++}`;
  }
}

/** Replaces each node for which `rewrite` builds anything. The last node built takes over its output. */
export function rewriteNodes(model: Model, rewrite: (node: GraphNode, build: NodeBuilder) => void) {
  model.graph.nodes = model.graph.nodes.flatMap((node) => {
    const build = new NodeBuilder(model, node.outputs[0]!);
    rewrite(node, build);
    const last = build.nodes.at(-1);
    if (!last) return [node];
    last.outputs = node.outputs;
    return build.nodes;
  });
}
