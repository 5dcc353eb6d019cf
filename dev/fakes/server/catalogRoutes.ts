import type { ApiSchemas } from "../../../src/core/api/ApiSchemas";
import type { CatalogBook, CategoryId } from "../../../src/core/api/catalogApi";
import {
  buildCatalogBook,
  type CatalogBookOptions,
} from "../../samples/catalogBookBuilder";
import { type FakeRequest, type FakeRoute, RouteError } from "./routing";
import { authenticateRequest, type RouteContext } from "./serverState";

/** Smaller than the server's, so that a few records fill two pages. */
const PAGE_SIZE = 6;

const RECORDS: [CategoryId, CatalogBookOptions][] = [
  ["bedtime", { title: "The Secret Garden" }],
  ["bedtime", { title: "Three Men in a Boat", author: "Jerome K. Jerome" }],
  ["bedtime", { title: "Persuasion", author: "Jane Austen" }],
  ["bedtime", { title: "Heidi", author: "Johanna Spyri" }],
  ["bedtime", { title: "Black Beauty", author: "Anna Sewell" }],
  ["bedtime", { title: "Walden", author: "Henry David Thoreau" }],
  ["bedtime", { title: "Cranford", author: "", source: "archive" }],
  ["mystery", { title: "The Moonstone", author: "Wilkie Collins" }],
  ["classics", { title: "Candide", author: "Voltaire", language: "French" }],
];

export const FAKE_CATALOG = RECORDS.map(([category, options], index) => ({
  ...buildCatalogBook({ id: String(index + 1), ...options }),
  category,
}));

const LANGUAGES: ApiSchemas["Language"][] = [
  { name: "English", code: "en", bookCount: RECORDS.length - 1 },
  { name: "French", code: "fr", bookCount: 1 },
];

function searchBooks({ query }: FakeRequest): ApiSchemas["SearchPage"] {
  const keyword = String(query.q ?? "").toLowerCase();
  const page = Number(query.page ?? 1);
  const books = FAKE_CATALOG.filter(
    ({ title, author, category, language }) =>
      `${title} ${author}`.toLowerCase().includes(keyword) &&
      category === (query.category ?? category) &&
      language === (query.language ?? language),
  );
  return {
    items: books.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE),
    nextPage: books.length > page * PAGE_SIZE ? page + 1 : null,
    partial: false,
  };
}

function getBook(
  _request: FakeRequest,
  path: Record<string, string>,
): CatalogBook {
  const book = FAKE_CATALOG.find(
    ({ source, id }) => source === path.source && id === path.id,
  );
  if (!book) {
    throw new RouteError("not_found");
  }
  return book;
}

export function createCatalogRoutes(context: RouteContext): FakeRoute[] {
  const routes: FakeRoute[] = [
    { endpoint: "GET /discover/search", handleRequest: searchBooks },
    { endpoint: "GET /discover/book/{source}/{id}", handleRequest: getBook },
    { endpoint: "GET /discover/languages", handleRequest: () => LANGUAGES },
  ];
  return routes.map(({ endpoint, handleRequest }) => ({
    endpoint,
    handleRequest(request, pathParameters) {
      authenticateRequest(context, request);
      return handleRequest(request, pathParameters);
    },
  }));
}
