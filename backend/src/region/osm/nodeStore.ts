import type { XY } from "../../db/mercator";

const FIRST_CAPACITY = 1 << 16;
/** Centimetres, in which the whole world fits 32 bits. */
const STEPS_PER_UNIT = 100;

/** Every node's position, in 16 bytes each. Ids must arrive in rising order. */
export class NodeStore {
  private ids = new Float64Array(FIRST_CAPACITY);
  private steps = new Int32Array(FIRST_CAPACITY * 2);
  private count = 0;

  add(id: number, [x, y]: XY): void {
    if (this.count === this.ids.length) this.grow();
    this.ids[this.count] = id;
    this.steps[this.count * 2] = Math.round(x * STEPS_PER_UNIT);
    this.steps[this.count * 2 + 1] = Math.round(y * STEPS_PER_UNIT);
    this.count++;
  }

  get(id: number): XY | undefined {
    let low = 0;
    let high = this.count;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.ids[middle] < id) low = middle + 1;
      else high = middle;
    }
    if (low === this.count || this.ids[low] !== id) return undefined;
    return [this.steps[low * 2] / STEPS_PER_UNIT, this.steps[low * 2 + 1] / STEPS_PER_UNIT];
  }

  private grow(): void {
    const { ids, steps } = this;
    this.ids = new Float64Array(ids.length * 2);
    this.steps = new Int32Array(steps.length * 2);
    this.ids.set(ids);
    this.steps.set(steps);
  }
}
