export { createSearchIndex, searchIndex, type SearchIndex } from './search-index';
