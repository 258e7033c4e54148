import {POST_ERRORS, type PostErrorCode} from '@tailspan/core/posts/errors';
import {ApiException} from '../http/api.exception';

export class PostException extends ApiException<PostErrorCode> {
  constructor(code: PostErrorCode) {
    super(POST_ERRORS[code].statusCode, code, POST_ERRORS[code].message);
  }
}
