import { chunk } from 'es-toolkit/array/chunk';

import type { GroupCandidate } from './photoGroup';
import { SIMILARITY_WINDOW_MS } from './similarity';

interface LinkOptions<Photo> {
  /** Each photo is compared with at most this many earlier ones, which keeps the work linear. */
  neighborCount: number;
  isLinked(photo: Photo, earlierPhoto: Photo): boolean;
}

interface Node<Photo> {
  photo: Photo;
  component: Node<Photo>[];
}

/** The connected components of `photos`, single photos included. All lists are in capture order. */
export function linkNeighbors<Photo extends GroupCandidate>(
  photos: readonly Photo[],
  { neighborCount, isLinked }: LinkOptions<Photo>,
): Photo[][] {
  const nodes: Node<Photo>[] = [];
  for (const photo of photos) {
    const node: Node<Photo> = { photo, component: [] };
    node.component.push(node);
    const firstIndex = Math.max(0, nodes.length - neighborCount);
    for (let index = nodes.length - 1; index >= firstIndex; index--) {
      const earlier = nodes[index];
      if (!earlier || photo.createdAt - earlier.photo.createdAt > SIMILARITY_WINDOW_MS) break;
      if (earlier.component !== node.component && isLinked(photo, earlier.photo)) {
        mergeComponents(node.component, earlier.component);
      }
    }
    nodes.push(node);
  }

  const photosByComponent = new Map<Node<Photo>[], Photo[]>();
  for (const { photo, component } of nodes) {
    const componentPhotos = photosByComponent.get(component);
    if (componentPhotos) componentPhotos.push(photo);
    else photosByComponent.set(component, [photo]);
  }
  return [...photosByComponent.values()];
}

/** Splits into the fewest parts of at most `maxSize`, all of about the same size. */
export function splitEvenly<Item>(items: Item[], maxSize: number): Item[][] {
  return chunk(items, Math.ceil(items.length / Math.ceil(items.length / maxSize)));
}

function mergeComponents<Photo>(first: Node<Photo>[], second: Node<Photo>[]): void {
  const [smaller, larger] = first.length < second.length ? [first, second] : [second, first];
  for (const node of smaller) {
    node.component = larger;
    larger.push(node);
  }
}
