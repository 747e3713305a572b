import { rewriteNodes, type NodeBuilder } from '../onnx/builder';
import { fourierConv } from '../onnx/fourierConv';
import type { GraphNode, Model } from '../onnx/graph';

/** Shorter kernels are faster as they are. */
const MIN_FOURIER_KERNEL = 7;

/** Adding this to a 32-bit float and taking it off again rounds it to a whole number. */
const ROUNDER = 1.5 * 2 ** 23;
/** sin(πr) is scale · r · ((r² + shift)² + lift) for |r| ≤ ½; its square is off by 0.0001 at most. */
const SINE = { scale: 2.2830114, shift: -1.12375428, lift: 0.11263241 };

/** depth · sin²(frequency · signal). The runtime's own sine is slower than these ten sums and products. */
function sineSquared(build: NodeBuilder, depth: string, frequency: string, signal: string) {
  const add = (tensor: string, value: number) => build.op('Add', [tensor, build.floats([], [value])]);
  const scale = (tensor: string, value: number) => build.op('Mul', [tensor, build.floats([], [value])]);
  const square = (tensor: string) => build.op('Mul', [tensor, tensor]);
  const halfTurns = build.op('Mul', [signal, scale(frequency, 1 / Math.PI)]);
  const rest = build.op('Sub', [halfTurns, add(add(halfTurns, ROUNDER), -ROUNDER)]);
  const sine = build.op('Mul', [rest, add(square(add(square(rest), SINE.shift)), SINE.lift)]);
  build.op('Mul', [square(sine), scale(depth, SINE.scale ** 2)]);
}

const settingOf = ({ attributes }: GraphNode, name: string) =>
  Number(attributes.find((attribute) => attribute.name === name)?.ints?.[0]);

/** Nine tenths of Kokoro's time go to its vocoder's residual blocks. This computes the same sound faster. */
export function speedUpKokoro(model: Model) {
  const weights = new Map(model.graph.weights.map((weight) => [weight.name, weight]));
  const makers = new Map(model.graph.nodes.map((node) => [node.outputs[0], node]));
  const inputsOf = (op: string, tensor: string | undefined) => {
    const maker = makers.get(tensor);
    return maker?.op === op ? maker.inputs : [];
  };

  rewriteNodes(model, (node, build) => {
    if (!/generator\/(resblocks|noise_res)/.test(node.outputs[0]!)) return;
    const kernel = settingOf(node, 'kernel_shape');
    if (node.op === 'Conv' && kernel >= MIN_FOURIER_KERNEL) {
      const channels = Number(weights.get(node.inputs[2]!)!.dims[0]);
      // The wide layers hold most of the weights, and see too few samples to fill long blocks.
      const block = channels > 128 ? 2 * kernel + 2 : 32;
      fourierConv(build, node.inputs, { channels, kernel, dilation: settingOf(node, 'dilations'), block });
    } else if (node.op === 'Mul') {
      const [sine] = inputsOf('Pow', node.inputs[1]);
      const [frequency, signal] = inputsOf('Mul', inputsOf('Sin', sine)[0]);
      if (frequency && signal) sineSquared(build, node.inputs[0]!, frequency, signal);
    }
  });
}
