import type { NodeBuilder } from './builder';

export interface ConvShape {
  channels: number;
  kernel: number;
  dilation: number;
  /** Samples to a transform. Longer blocks save arithmetic and cost memory. */
  block: number;
}

const range = (length: number) => Array.from({ length }, (_, index) => index);

/**
 * A length-keeping Conv of [1, channels, time], computed by overlap-save in the frequency domain. The result
 * is the same but for rounding, and costs about three matrix products a sample whatever the kernel's length.
 */
export function fourierConv(build: NodeBuilder, [signal, weight, bias]: string[], shape: ConvShape) {
  const { channels, kernel, dilation, block } = shape;
  const hop = block - kernel + 1;
  // Half-bin frequencies come in conjugate pairs with no real-valued bin, so every bin is treated alike.
  const bins = range(block / 2);
  const cos = (bin: number, length: number) =>
    range(length).map((time) => Math.cos((Math.PI * (2 * bin + 1) * time) / block));
  const sin = (bin: number, length: number) =>
    range(length).map((time) => Math.sin((Math.PI * (2 * bin + 1) * time) / block));
  const basis = (length: number) => bins.flatMap((bin) => [...cos(bin, length), ...sin(bin, length)]);

  // A 2x2 rotation for each bin and pair of channels. The runtime computes these once, at load.
  const rotations = bins.flatMap((bin) => {
    const [c, s] = [cos(bin, kernel), sin(bin, kernel)];
    return [...c, ...s, ...s.map((value) => -value), ...c];
  });
  const taps = build.reshape(weight!, -1, kernel);
  const spectra = build.op('Gemm', [build.floats([2 * block, kernel], rotations), taps], { transB: 1 });
  const byChannel = build.op('Transpose', [build.reshape(spectra, -1, 2, 2, channels, channels)], {
    perm: [0, 1, 3, 2, 4],
  });
  const filters = build.reshape(byChannel, -1, 2 * channels, 2 * channels);

  // Pads to whole hops, then lays all channels, and the interleaved signals of a dilation, end to end.
  const margin = ((kernel - 1) / 2) * dilation;
  const length = build.op('Shape', [signal!], { start: 2 });
  const toWholeHops = build.op('Mod', [
    build.op('Sub', [build.ints(-2 * margin), length]),
    build.ints(hop * dilation),
  ]);
  const pads = build.op(
    'Concat',
    [build.ints(0, 0, margin, 0, 0), build.op('Add', [toWholeHops, build.ints(margin)])],
    { axis: 0 },
  );
  const swapPhases = (tensor: string, ...dims: number[]) =>
    dilation === 1
      ? tensor
      : build.op('Transpose', [build.reshape(tensor, channels, ...dims)], { perm: [0, 2, 1] });
  const row = build.reshape(swapPhases(build.op('Pad', [signal!, pads]), -1, dilation), 1, 1, -1);

  const forward = build.op('Conv', [row, build.floats([block, 1, block], basis(block))], {
    strides: [hop],
    pads: [0, kernel - 1],
  });
  const filtered = build.op('MatMul', [filters, build.reshape(forward, bins.length, 2 * channels, -1)]);
  const inverse = build.floats(
    [block, hop],
    basis(hop).map((value) => (2 * value) / block),
  );
  const hops = build.op('Gemm', [build.reshape(filtered, block, -1), inverse], { transA: 1 });

  const padded = build.reshape(swapPhases(hops, dilation, -1), 1, channels, -1);
  const trimmed = build.op('Slice', [padded, build.ints(0), length, build.ints(2)]);
  build.op('Add', [trimmed, build.reshape(bias!, channels, 1)]);
}
