import { fakeFileSharer } from '../dev/fakes/fakeFileSharer';
import { installBrowserGlobals, removeBrowserGlobals } from '../tests/support/browserGlobals';
import { loadWithNativeModules } from '../tests/support/nativeModules';

const RECEIPT = { html: '<p>收據</p>', fileName: 'receipt.pdf' };
const STATEMENT = { text: '車牌,金額\r\nABC-1234,900', fileName: 'statement.csv' };

/** The PDF's content is its HTML. */
function loadAdapter() {
  const shareAsync = jest.fn();
  const nativeModules = {
    ExpoPrint: { printToFileAsync: async ({ html }) => ({ base64: Buffer.from(html).toString('base64') }) },
    ExpoSharing: { shareAsync },
  };
  const [{ fileSharer }, { File }] = loadWithNativeModules(nativeModules, () => [
    require('./fileSharer'),
    require('expo-file-system'),
  ]);
  const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);
  return { fileSharer, shareAsync, getSharedFile };
}

function loadFake() {
  const { openedUrls } = installBrowserGlobals();
  jest.spyOn(URL, 'createObjectURL').mockImplementation((blob) => ({ blob }));
  return { fileSharer: fakeFileSharer, getSharedFile: () => openedUrls.at(-1).blob };
}

afterEach(removeBrowserGlobals);

describe.each([
  ['fileSharer', loadAdapter],
  ['fakeFileSharer', loadFake],
])('%s', (_name, loadSharer) => {
  it('shares a document made from the HTML', async () => {
    const { fileSharer, getSharedFile } = loadSharer();

    await fileSharer.sharePdf(RECEIPT);

    expect(await getSharedFile().text()).toBe(RECEIPT.html);
  });

  it('shares the latest text under a file name that was used before', async () => {
    const { fileSharer, getSharedFile } = loadSharer();
    await fileSharer.shareCsv({ ...STATEMENT, text: 'earlier' });

    await fileSharer.shareCsv(STATEMENT);

    expect(await getSharedFile().text()).toBe(STATEMENT.text);
  });
});

it.each([
  ['sharePdf', RECEIPT, 'application/pdf'],
  ['shareCsv', STATEMENT, 'text/csv'],
])("%s passes the file's name and type to the share sheet", async (methodName, options, mimeType) => {
  const { fileSharer, shareAsync } = loadAdapter();

  await fileSharer[methodName](options);

  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringContaining(options.fileName),
    expect.objectContaining({ mimeType }),
  );
});

it('deletes the shared file', async () => {
  const { fileSharer, getSharedFile } = loadAdapter();
  await fileSharer.sharePdf(RECEIPT);

  fileSharer.deleteFiles();

  expect(getSharedFile().exists).toBe(false);
});
