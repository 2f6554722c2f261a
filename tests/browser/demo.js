import { newDemoPage } from '../../rig/demoPage';
import { launchBrowser } from '../../scripts/lib/browser';
import { serveDemo } from '../../scripts/lib/demoSite';

/** Reports script errors, and requests to any host but the site's. */
export function watch(page, url, report) {
  page.on('pageerror', (error) => report(error.message));
  page.on('request', (request) => !request.url().startsWith(url) && report(request.url()));
}

export function controlsOf(page) {
  const find = (role, name) => page.getByRole(role, { name, exact: true });
  return {
    page,
    find,
    press: (name, role = 'button') => find(role, name).click(),
    see: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
  };
}

/** Serves the built demo for one test file. A script error or a request to another host fails the test. */
export function setUpDemo() {
  let browser, site;
  let problems = [];
  beforeAll(async () => {
    [browser, site] = await Promise.all([launchBrowser(), serveDemo()]);
  });
  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    const found = problems;
    problems = [];
    expect(found).toEqual([]);
  });
  afterAll(async () => {
    await browser.close();
    site.close();
  });

  return async function openDemo({ query = '', ...options } = {}) {
    const page = await newDemoPage(browser, site.url, options);
    watch(page, site.url, (problem) => problems.push(problem));
    await page.goto(`${site.url}/?${query}`);
    return controlsOf(page);
  };
}
