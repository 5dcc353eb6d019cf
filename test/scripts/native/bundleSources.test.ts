import {
  findDevelopmentSources,
  listSources,
} from "../../../scripts/native/bundleSources";

test("lists the sources of every section of an indexed map", () => {
  const sections = [{ map: { sources: ["a"] } }, { map: { sources: ["b"] } }];

  expect(listSources({ sections })).toEqual(["a", "b"]);
});

test.each(["/app/dev/fakes/fakeClock.ts", "/dev/fakes/fakeClock.ts"])(
  "finds the development source %s",
  (source) => {
    expect(findDevelopmentSources(["/index.js", source], "/app")).toEqual([
      "dev/fakes/fakeClock.ts",
    ]);
  },
);

test("accepts a package's own dev directory", () => {
  const sources = ["/index.js", "/node_modules/package/dev/index.js"];

  expect(findDevelopmentSources(sources, "/app")).toEqual([]);
});

test("rejects paths in an unknown format", () => {
  expect(() => findDevelopmentSources(["../app/index.js"], "/app")).toThrow(
    "does not list index.js",
  );
});
