import type { InterpretedRequest, SearchRequest } from '@/utils/searchRequest';

export interface SearchEditorProps {
  search: InterpretedRequest;
  onChange: (request: SearchRequest) => void;
}
