import { type ChildProcess, spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { setTimeout as delay } from "node:timers/promises";

const {
  PORT = "8000",
  METRO_PORT = "8081",
  PREVIEW_PORT = "8082",
} = process.env;
const API_URL = `http://127.0.0.1:${PORT}`;
const METRO_URL = `http://localhost:${METRO_PORT}`;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
const POLL_INTERVAL_MS = 250;

const runningProcesses = new Set<ChildProcess>();
let isStopping = false;

function hasServerPackages(): boolean {
  return (
    spawnSync("poetry", [
      "-C",
      "server",
      "run",
      "python",
      "-c",
      "import dozemark, uvicorn",
    ]).status === 0
  );
}

async function stopAllProcesses(exitCode: number): Promise<void> {
  if (isStopping) {
    return;
  }
  isStopping = true;
  for (const { pid } of runningProcesses) {
    // A negative pid addresses the whole process group.
    process.kill(-Number(pid), "SIGTERM");
  }
  await Promise.all([...runningProcesses].map((child) => once(child, "close")));
  process.exit(exitCode);
}

/** Runs the npm script `dev:<name>`. When it exits, the other processes are stopped. */
function startProcess(name: string, ...scriptArguments: string[]): void {
  const child = spawn(
    "npm",
    ["run", "--silent", `dev:${name}`, "--", ...scriptArguments],
    {
      detached: true,
      env: { ...process.env, EXPO_PUBLIC_API_URL: API_URL },
    },
  );
  runningProcesses.add(child);
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on(
      "line",
      (line) => line && console.log(`[${name}] ${line}`),
    );
  }
  child.on("exit", () => {
    runningProcesses.delete(child);
    void stopAllProcesses(1);
  });
}

async function waitUntilReachable(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) {
    await delay(POLL_INTERVAL_MS);
  }
}

async function startDevelopment(): Promise<void> {
  if (!hasServerPackages()) {
    console.error(
      "The server's packages are missing. Run: poetry -C server install",
    );
    process.exit(1);
  }

  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signal, () => stopAllProcesses(0));
  }

  // The server starts first, so that a database error is the only output.
  startProcess("server");
  await waitUntilReachable(`${API_URL}/health`);

  startProcess("metro", "--port", METRO_PORT);
  startProcess("preview", "--port", PREVIEW_PORT);
  await Promise.all([
    waitUntilReachable(`${METRO_URL}/status`),
    waitUntilReachable(PREVIEW_URL),
  ]);

  console.log(`
  Preview  ${PREVIEW_URL}
  API      ${API_URL}
  Metro    ${METRO_URL}

  Press Ctrl-C to stop.
`);
}

void startDevelopment();
