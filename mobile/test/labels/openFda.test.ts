import { setIdQuery } from '@home-safety/domain';
import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { fetchLabels, labelServiceProblem } from '../../src/api/openFda';
import { lookUpProducts, NO_PRODUCTS_YET } from '../../src/store/labels/lookups';
import { sampleLabelRecord } from '@home-safety/domain/src/samples/labelRecords';

// Every request ends here, so none leaves the test.
const mockAdapter = jest.fn();
jest.mock('../../src/api/client', () => ({
  createApi: (address: string) => {
    const api = jest.requireActual('../../src/api/client').createApi(address);
    api.defaults.adapter = (request: unknown) => mockAdapter(request);
    return api;
  },
}));

const page = (results: unknown[], total: number) => ({
  status: 200,
  data: { meta: { results: { total } }, results },
});
const refusal = (status: number, data: unknown) =>
  Object.assign(new AxiosError(), { response: { status, data } });
const outcome = () => fetchLabels(setIdQuery('a')).catch(labelServiceProblem);

beforeEach(() => mockAdapter.mockReset());

it('asks openFDA itself on a phone, encoding once and sending no token', async () => {
  mockAdapter.mockResolvedValue(page([], 0));
  await fetchLabels({ search: 'openfda.brand_name.exact:"Cold & Flu 1%"', limit: 1 });
  const request: InternalAxiosRequestConfig = mockAdapter.mock.calls[0][0];
  expect(axios.getUri(request)).toBe(
    'https://api.fda.gov/drug/label.json?search=openfda.brand_name.exact:%22Cold+%26+Flu+1%25%22&limit=1',
  );
  expect(request.headers.has('Authorization')).toBe(false);
});

it.each([
  [refusal(404, { error: { code: 'NOT_FOUND' } }), { records: [], total: 0 }],
  [refusal(404, '<html>Sign in to this Wi-Fi</html>'), 'failed'],
  [refusal(429, ''), 'busy'],
  [refusal(500, ''), 'failed'],
  [new AxiosError('', AxiosError.ECONNABORTED), 'slow'],
  [new AxiosError('', AxiosError.ERR_NETWORK), 'unreachable'],
])('tells failures apart (%#)', async (error, expected) => {
  mockAdapter.mockRejectedValue(error);
  expect(await outcome()).toEqual(expected);
});

it('does not take a page that is not openFDA’s for an empty answer', async () => {
  mockAdapter.mockResolvedValue({ status: 200, data: '<html></html>' });
  expect(await outcome()).toBe('failed');
});

it('reads past pages of copies, three at most for one press', async () => {
  const record = (application: string) =>
    sampleLabelRecord(
      { id: application, brand: 'Sample', substances: ['A'], application },
      { warnings: 'Sample' },
    );
  mockAdapter.mockImplementation(async ({ params }) =>
    page([record(params.skip < 30 ? 'NDA1' : 'NDA2')], 32),
  );
  const name = { name: 'Sample', spellings: [{ field: 'openfda.brand_name' as const, term: 'Sample' }] };

  let before = NO_PRODUCTS_YET;
  const presses = [];
  for (let press = 0; press < 3; press++) {
    before = await lookUpProducts({ name, route: null, before }, new AbortController().signal);
    presses.push([before.pagesRead, before.choices.length, before.hasMore]);
  }
  expect(presses).toEqual([
    [1, 1, true],
    [4, 1, true],
    [6, 2, false],
  ]);
});
