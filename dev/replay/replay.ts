import { replayFile } from "@/dev/replay/replayFile";
import { runWithPathArgument } from "@/dev/replay/runWithPathArgument";

void runWithPathArgument("npm run -s replay -- FILE", (path) =>
  replayFile(path, console),
);
