// Finds the best pictures that keep under a limit. It plans on guesses, encodes one page of the plan
// and plans again, so that most pages are encoded only once.
import { createForecast, type Guess } from "./forecast";
import type { Sized } from "./ladder";
import type { Plan } from "./plan";
import type { Tries } from "./tries";

/** Once this many pages have been tried on the last rung, the rest can be judged by them. */
const SAMPLE = 12;

/** How far off that judgement is as a rule, and at the very most. */
const ERROR = { usual: 1.05, most: 1.25 };

/** Where nothing fits, gives the smallest. If that would take long to make, it is only weighed. */
export async function searchFit(tries: Tries, limit: number): Promise<Sized> {
  const { planner, rungs } = tries;
  const forecast = createForecast(planner.fairShare, rungs, tries.usualRung);
  const allOn = (rung: number) =>
    planner.mayShrink.map((may, at) => (may ? forecast.guess(at, rung) : null));
  /** What the file takes beside its pages: text, marks and dictionaries. */
  let frame = 0;

  function bestWithin(room: number): Plan<Guess> | undefined {
    for (let rung = 0; rung < rungs; rung++) {
      const plan = planner.plansWith(allOn(rung)).find((one) => planner.weigh(one) <= room);
      if (plan) return planner.improve(plan, rung > 0 ? allOn(rung - 1) : [], room);
    }
  }

  /** Pages that are not encoded yet are left empty, which still shows how large the frame is. */
  async function write(plan: Plan<Guess>): Promise<Sized> {
    const pictures = plan.map((guess) => guess && tries.pictureOf(guess.at, guess.rung));
    const written = await tries.write(pictures);
    frame = Math.max(frame, written.bytes - planner.weigh(pictures));
    return written;
  }

  async function learn({ at, rung }: Pick<Guess, "at" | "rung">) {
    forecast.learn(at, rung, (await tries.encode(at, rung)).bytes);
  }

  /** The lightest plan need not make the smallest file, since each picture brings its text. */
  async function smallestOf(plans: Plan<Guess>[]): Promise<Sized> {
    let best: Sized = { path: "", bytes: Infinity };
    for (const plan of plans.filter((one) => !forecast.nextOf(one))) {
      const next = planner.weigh(plan) < best.bytes ? await write(plan) : best;
      if (next.bytes < best.bytes) best = next;
    }
    return best;
  }

  for (;;) {
    const plan = bestWithin(limit - frame);
    if (plan) {
      const next = forecast.nextOf(plan);
      if (next && frame > 0) await learn(next);
      else {
        const written = await write(plan);
        if (!next && written.bytes <= limit) return written;
      }
      continue;
    }
    const last = allOn(rungs - 1);
    const plans = planner.plansWith(last).reverse();
    const sampled = last.filter((guess) => guess?.known).length >= SAMPLE;
    const next = forecast.nextOf(sampled ? plans[0] : last);
    if (!next) return smallestOf(plans);
    if (sampled && planner.weigh(plans[0]) > ERROR.most * limit) {
      await write(plans[0]);
      return { path: "", bytes: Math.ceil(ERROR.usual * planner.weigh(plans[0]) + frame) };
    }
    await learn(next);
  }
}
