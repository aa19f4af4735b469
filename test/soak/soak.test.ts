import { runSoak } from "@/test/soak/runSoak";
import { LOGGER_KINDS } from "@/test/soak/schedule";

test.each(LOGGER_KINDS)(
  "random fault schedules keep the history of %s intact",
  async (loggerKind) => {
    const { failureReport } = await runSoak([loggerKind], 1, 10);

    expect(failureReport).toBeNull();
  },
);
