// The entry of one child process of shards.ts.
import { runSoak } from "@/test/soak/runSoak";

const soakArguments: Parameters<typeof runSoak> = JSON.parse(process.argv[2]);
void runSoak(...soakArguments).then((result) => process.send!(result));
