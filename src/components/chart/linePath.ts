export interface Vertex {
  x: number;
  y: number;
}

/** Splits `vertices` at each null into the segments that are drawn as lines. */
export function splitIntoSegments(
  vertices: readonly (Vertex | null)[],
): Vertex[][] {
  const segments: Vertex[][] = [[]];
  for (const vertex of vertices) {
    if (vertex === null) {
      segments.push([]);
    } else {
      segments.at(-1)?.push(vertex);
    }
  }
  return segments.filter(segment => segment.length > 0);
}

/** Inserts a corner before each vertex, so that a value holds until the next. */
export function insertStepCorners(segment: readonly Vertex[]): Vertex[] {
  return segment.flatMap((vertex, index) => {
    const previous = segment[index - 1];
    return previous ? [{x: vertex.x, y: previous.y}, vertex] : [vertex];
  });
}

/** Formats `vertices` for the `points` attribute of an SVG shape. */
export function formatVertices(vertices: readonly Vertex[]): string {
  return vertices.map(({x, y}) => `${x},${y}`).join(' ');
}
