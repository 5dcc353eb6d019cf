import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";

/** Lists the files that match Git's `pathspecs`, without build output. */
export function listProjectFiles(...pathspecs: string[]) {
  const options = ["--cached", "--others", "--exclude-standard"];
  return execFileSync("git", ["ls-files", ...options, ...pathspecs], {
    encoding: "utf8",
  })
    .split("\n")
    .filter(Boolean);
}

export function readProjectFiles(...pathspecs: string[]) {
  return listProjectFiles(...pathspecs)
    .map((path) => readFileSync(path, "utf8"))
    .join("\n");
}
