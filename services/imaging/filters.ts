// The filters, as shaders over the photo and its lighting. Original needs none.
import { Skia, type SkRuntimeEffect } from "@shopify/react-native-skia";

import type { Filter } from "@/types/recipe";

/** What each filter makes of the evenly lit page. */
const RESULTS = {
  enhance: "even",
  greyscale: "half3(dot(even, LUMA))",
  blackWhite: "half3(step(threshold, dot(even, LUMA)))",
};

const sourceOf = (result: string) => `
  uniform shader photo;
  uniform shader lighting;
  uniform half inkGain;
  uniform half threshold;

  const half3 LUMA = half3(0.299, 0.587, 0.114);

  // Pictures and tints lose only the haze that the lens adds.
  const half PICTURE_GAIN = 1.08;

  half4 main(float2 at) {
    half4 light = lighting.eval(at);
    half4 seen = photo.eval(at);
    half3 dark = saturate(seen.a - seen.rgb / light.rgb);

    // On bare paper, what is within a few percent of white is grain or print from the back.
    // There is more grain where there was less light.
    half depth = max(dark.r, max(dark.g, dark.b)) - 0.012 / light.g;
    half kept = smoothstep(0.025, 0.11, depth);

    half3 even = saturate(1 - dark * mix(PICTURE_GAIN, kept * inkGain, light.a));
    return half4(${result}, 1);
  }`;

const effects = new Map<Filter, SkRuntimeEffect>();

export function effectOf(filter: Exclude<Filter, "original">): SkRuntimeEffect {
  const effect = effects.get(filter) ?? Skia.RuntimeEffect.Make(sourceOf(RESULTS[filter]));
  if (!effect) throw new Error(`The ${filter} shader does not compile`);
  effects.set(filter, effect);
  return effect;
}
