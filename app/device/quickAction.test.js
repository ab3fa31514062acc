test("the action that launched the app is used once, though the package keeps it", () => {
  jest.isolateModules(() => {
    require("../../testing/fakes/expoQuickActions").launchWith({ id: "resize-photos" });
    const { onQuickAction } = require("./quickAction");
    const [first, afterRebuild] = [jest.fn(), jest.fn()];
    onQuickAction(first)();
    onQuickAction(afterRebuild);
    expect(first).toHaveBeenCalledTimes(1);
    expect(afterRebuild).not.toHaveBeenCalled();
  });
});
