// First, because uuid reads the `crypto` global, which Hermes lacks.
import "react-native-get-random-values";

import { registerRootComponent } from "expo";

import { App } from "./src/app/App";
import { createRuntimeLoader } from "./src/app/runtimeLoader";
import { createNativePlatform } from "./src/core/platform/native/createNativePlatform";

const loadRuntime = createRuntimeLoader(createNativePlatform());

registerRootComponent(() => <App loadRuntime={loadRuntime} />);
