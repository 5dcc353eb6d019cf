interface SourceMap {
  sources?: string[];
  sections?: { map: SourceMap }[];
}

const ENTRY_POINT = "index.js";
const DEVELOPMENT_PATH_PATTERN = /^(dev|scripts|test)\//;

export function listSources({
  sources = [],
  sections = [],
}: SourceMap): string[] {
  return [...sources, ...sections.flatMap(({ map }) => listSources(map))];
}

/** A source is absolute, or starts with a slash that stands for `projectDirectory`. */
export function findDevelopmentSources(
  sources: string[],
  projectDirectory: string,
): string[] {
  const relativePaths = sources.map((source) =>
    source.startsWith(`${projectDirectory}/`)
      ? source.slice(projectDirectory.length + 1)
      : source.replace(/^\//, ""),
  );
  // With another path format, the pattern would match nothing and the check would always pass.
  if (!relativePaths.includes(ENTRY_POINT)) {
    throw new Error(`The source map does not list ${ENTRY_POINT}`);
  }
  return relativePaths.filter((path) => DEVELOPMENT_PATH_PATTERN.test(path));
}
