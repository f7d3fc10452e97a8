// The filters, as shaders over the photo and its lighting. Original needs none.
import { Skia, type SkRuntimeEffect } from "@shopify/react-native-skia";

import type { Filter } from "@/types/recipe";

const SHARED = `
  uniform shader photo;
  uniform shader lighting;
  uniform half ink;
  uniform half threshold;

  const half3 LUMA = half3(0.299, 0.587, 0.114);

  half3 enhance(half3 lit, half bare) {
    half3 dark = saturate(1 - lit);
    // On bare paper, whatever is within a few percent of white is grain, or print from the back.
    half kept = smoothstep(0.04, 0.13, max(dark.r, max(dark.g, dark.b)));
    return saturate(1 - dark * mix(1.08, kept / (1 - ink), bare));
  }`;

const RESULTS = {
  enhance: "enhance(lit, light.a)",
  greyscale: "half3(dot(enhance(lit, light.a), LUMA))",
  blackWhite: "half3(step(threshold, dot(enhance(lit, light.a), LUMA)))",
};

const effects = new Map<Filter, SkRuntimeEffect>();

export function effectOf(filter: Exclude<Filter, "original">): SkRuntimeEffect {
  const effect =
    effects.get(filter) ??
    Skia.RuntimeEffect.Make(`${SHARED}
      half4 main(float2 at) {
        half4 light = lighting.eval(at);
        half4 seen = photo.eval(at);
        half3 lit = seen.rgb / light.rgb + (1 - seen.a);
        return half4(${RESULTS[filter]}, 1);
      }`);
  if (!effect) throw new Error(`The ${filter} shader does not compile`);
  effects.set(filter, effect);
  return effect;
}
