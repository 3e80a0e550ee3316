import which from "which";

const names = ["chromium", "chromium-browser", "google-chrome"];

/** The browser named in the setting or found on PATH; failing those, the one that Playwright installs. */
export const launchOptions = {
  executablePath:
    process.env.PORCHLIGHT_CHROMIUM ?? names.flatMap((name) => which.sync(name, { nothrow: true }) ?? [])[0],
  // No name but this machine's resolves, so neither the app nor the browser can call out.
  args: ["--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost", "--disable-gpu"],
};
