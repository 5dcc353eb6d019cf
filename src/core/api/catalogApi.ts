import { z } from "zod";

import type { ApiClient } from "./apiClient";
import type { ApiSchemas } from "./ApiSchemas";
import { categoryIdValues, type paths } from "./generated/schema";
import { parseResponse } from "./parseResponse";

export type CatalogBook = ApiSchemas["CatalogBook"];
export type CatalogBookSummary = ApiSchemas["CatalogBookSummary"];
export type CatalogBookId = Pick<CatalogBook, "source" | "id">;
export type CategoryId = ApiSchemas["CategoryId"];
export type SearchParameters = NonNullable<
  paths["/discover/search"]["get"]["parameters"]["query"]
>;

/** The server's categories in display order. They are generated, so that the chips need no request. */
export const CATEGORY_IDS = categoryIdValues;

/** The app downloads or opens these URLs, so no other scheme is accepted. */
const httpUrlSchema = z.string().regex(/^https?:\/\//);

const summarySchema = z.object({
  source: z.enum(["librivox", "archive"]),
  id: z.string(),
  title: z.string(),
  author: z.string(),
  language: z.string().nullable(),
  durationSec: z.number().nonnegative().nullable(),
  coverUrl: httpUrlSchema,
});

const sectionSchema = z.object({
  title: z.string(),
  url: httpUrlSchema,
  durationSec: z.number().nonnegative().nullable(),
  sizeBytes: z.number().nonnegative().nullable(),
});

const bookSchema = summarySchema.extend({
  description: z.string(),
  sections: sectionSchema.array().min(1),
  sizeBytes: z.number(),
  sourceName: z.string(),
  sourceUrl: httpUrlSchema,
});

const searchPageSchema = z.object({
  items: summarySchema.array(),
  nextPage: z.number().nullable(),
  partial: z.boolean(),
});

const languageSchema = z.object({
  name: z.string(),
  code: z.string().nullable(),
  bookCount: z.number(),
});

export async function searchCatalog(
  client: ApiClient,
  params: SearchParameters,
  signal: AbortSignal,
): Promise<ApiSchemas["SearchPage"]> {
  const url = "/discover/search";
  return parseResponse(
    searchPageSchema,
    await client.sendAuthenticatedRequest({ url, params, signal }),
  );
}

export async function fetchCatalogBook(
  client: ApiClient,
  { source, id }: CatalogBookId,
  signal: AbortSignal,
): Promise<CatalogBook> {
  const url = `/discover/book/${source}/${encodeURIComponent(id)}`;
  return parseResponse(
    bookSchema,
    await client.sendAuthenticatedRequest({ url, signal }),
  );
}

export async function fetchLanguages(
  client: ApiClient,
): Promise<ApiSchemas["Language"][]> {
  return parseResponse(
    languageSchema.array(),
    await client.sendAuthenticatedRequest({ url: "/discover/languages" }),
  );
}
