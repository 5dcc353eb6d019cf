import "./preview/preview.css";

// Before the app's modules, so that Expo's font loader exists when the icon set loads.
import { registerRootComponent } from "expo";

import { App } from "../src/app/App";
import { createRuntimeLoader } from "../src/app/runtimeLoader";
import { updateSettings } from "../src/atoms/settingsAtoms";
import { ControlPanel } from "./panel/ControlPanel";
import { createPreviewPlatform } from "./preview/createPreviewPlatform";

async function startPreview(): Promise<void> {
  const platform = await createPreviewPlatform();
  const loadRuntime = createRuntimeLoader(platform);
  const runtime = await loadRuntime().catch(console.error);
  if (runtime) {
    window.preview = {
      ...runtime,
      platform,
      updateSettings: (changes) => updateSettings(runtime.context, changes),
    };
  }

  registerRootComponent(() => (
    <div className="preview">
      <main className="phone">
        <App loadRuntime={loadRuntime} />
      </main>
      {runtime ? <ControlPanel preview={window.preview} /> : null}
    </div>
  ));
}

void startPreview();
