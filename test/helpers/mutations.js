import fc from "fast-check";

const EDGE_VALUES = [
  null,
  "",
  "__proto__",
  "constructor",
  "\u0000",
  "\ud800",
  -1,
  0.5,
  1e308,
  [],
  {},
  [[]],
  true,
];

function listNodePaths(node, nodePath = []) {
  if (typeof node !== "object" || node === null) return [nodePath];
  const childPaths = Object.keys(node).flatMap((key) =>
    listNodePaths(node[key], [...nodePath, key]),
  );
  return [nodePath, ...childPaths];
}

function replaceNode(node, [key, ...remainingPath], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(node) ? [...node] : { ...node };
  copy[key] = replaceNode(node[key], remainingPath, replacement);
  return copy;
}

/** Generates copies of the JSON value `validValue` with one node replaced by arbitrary JSON. */
export const createMutationArbitrary = (validValue) =>
  fc
    .tuple(
      fc.constantFrom(...listNodePaths(validValue)),
      fc.oneof(fc.constantFrom(...EDGE_VALUES), fc.jsonValue()),
    )
    .map(([nodePath, replacement]) =>
      replaceNode(validValue, nodePath, replacement),
    );
