/** A two-dimensional table of numbers. */
export class Grid {
  readonly values: Float32Array;

  constructor(
    readonly columnCount: number,
    readonly rowCount: number,
    initialValue = 0,
  ) {
    this.values = new Float32Array(columnCount * rowCount).fill(initialValue);
  }

  /** Truncates fractional coordinates. */
  getValue(column: number, row: number): number {
    return this.values[(row | 0) * this.columnCount + (column | 0)] ?? 0;
  }

  setValue(column: number, row: number, value: number): void {
    this.values[(row | 0) * this.columnCount + (column | 0)] = value;
  }

  /** Stores `value` if it exceeds the cell's current value. */
  storeMaximum(column: number, row: number, value: number): void {
    if (value > this.getValue(column, row)) this.setValue(column, row, value);
  }

  /** Interpolates bilinearly, clamping the coordinates to the grid. */
  sampleValue(column: number, row: number): number {
    const x = Math.max(0, Math.min(this.columnCount - 1.001, column));
    const y = Math.max(0, Math.min(this.rowCount - 1.001, row));
    const u = x - (x | 0);
    const v = y - (y | 0);
    const { values, columnCount } = this;
    const index = (y | 0) * columnCount + (x | 0);
    const lower = (values[index] ?? 0) * (1 - u) + (values[index + 1] ?? 0) * u;
    const upper =
      (values[index + columnCount] ?? 0) * (1 - u) + (values[index + columnCount + 1] ?? 0) * u;
    return lower * (1 - v) + upper * v;
  }

  mapValues(getValue: (column: number, row: number, value: number) => number): Grid {
    const result = new Grid(this.columnCount, this.rowCount);
    for (let row = 0; row < this.rowCount; row++)
      for (let column = 0; column < this.columnCount; column++)
        result.setValue(column, row, getValue(column, row, this.getValue(column, row)));
    return result;
  }

  /** Approximates a Gaussian blur with two box filters along each axis. Radii are in cells. */
  blurValues(columnRadius: number, rowRadius: number): Grid {
    return this.blurRowsAndTranspose(columnRadius)
      .blurRowsAndTranspose(rowRadius)
      .blurRowsAndTranspose(columnRadius)
      .blurRowsAndTranspose(rowRadius);
  }

  private blurRowsAndTranspose(radius: number): Grid {
    const result = new Grid(this.rowCount, this.columnCount);
    const lastColumn = this.columnCount - 1;
    for (let row = 0; row < this.rowCount; row++) {
      let sum = 0;
      for (let column = -radius; column <= radius; column++)
        sum += this.getValue(Math.max(column, 0), row);
      for (let column = 0; column <= lastColumn; column++) {
        result.setValue(row, column, sum / (2 * radius + 1));
        sum += this.getValue(Math.min(column + radius + 1, lastColumn), row);
        sum -= this.getValue(Math.max(column - radius, 0), row);
      }
    }
    return result;
  }
}
