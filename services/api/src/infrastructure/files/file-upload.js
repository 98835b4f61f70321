import { rm } from 'node:fs/promises';
import {
  applyDecorators,
  BadRequestException,
  createParamDecorator,
  PayloadTooLargeException,
  UseInterceptors,
} from '@nestjs/common';
import { FilesInterceptor } from '@nestjs/platform-fastify/multipart';
import { ApiConsumes, ApiExtension } from '@nestjs/swagger';
import { lastValueFrom, of } from 'rxjs';
import { BadRequestError, PayloadTooLargeError, ValidationError } from '../common/errors.js';

// Text fields stay in memory until the form is complete.
const MAX_FIELD_KILOBYTES = 16;
const FORM_LIMITS = { parts: 30, fields: 20, fieldSize: MAX_FIELD_KILOBYTES * 1024 };

/** Names the exceeded limit in upload errors, and deletes the temporary files after the handler. */
class UploadLifecycleInterceptor {
  constructor(limits) {
    this.limits = limits;
  }

  async intercept(context, next) {
    try {
      return of(await lastValueFrom(next.handle()));
    } catch (error) {
      throw this.translateError(error);
    } finally {
      const uploads = context.switchToHttp().getRequest().files;
      if (Array.isArray(uploads)) {
        await Promise.all(uploads.map((upload) => rm(upload.path, { force: true })));
      }
    }
  }

  translateError(error) {
    const { fieldName, maxCount, maxMegabytes } = this.limits;
    if (error instanceof PayloadTooLargeException) {
      return new PayloadTooLargeError(
        `${fieldName} exceeds the limit of ${maxMegabytes} MB per file`,
      );
    }
    if (error.cause?.code === 'LIMIT_FIELD_VALUE') {
      return new ValidationError({
        [error.cause.field]: `Exceeds the limit of ${MAX_FIELD_KILOBYTES} kB per text field`,
      });
    }
    if (error instanceof BadRequestException) {
      return new ValidationError({
        [fieldName]: `Expected at most ${maxCount} file(s) in this multipart field (${error.message})`,
      });
    }
    if (error.code === 'ECONNRESET') {
      return new ValidationError({ [fieldName]: 'The connection closed during the upload' });
    }
    return error;
  }
}

/** A client that sends its file as text would otherwise lose it without an error. */
class FileFieldInterceptor {
  constructor(fieldName) {
    this.fieldName = fieldName;
  }

  intercept(context, next) {
    if (context.switchToHttp().getRequest().body?.[this.fieldName]?.length > 0) {
      throw new ValidationError({ [this.fieldName]: 'Must be a file, not text' });
    }
    return next.handle();
  }
}

/**
 * Streams the files of one multipart field to temporary files. The handler receives them through
 * `UploadedFiles()`, and the text fields through `Body({ schema })`.
 */
export function FileUpload({ fieldName, maxCount = 1, maxMegabytes }) {
  const limits = { fieldName, maxCount, maxMegabytes };
  return applyDecorators(
    ApiConsumes('multipart/form-data'),
    ApiExtension('x-file-upload', limits),
    UseInterceptors(
      new UploadLifecycleInterceptor(limits),
      FilesInterceptor(fieldName, maxCount, {
        limits: { ...FORM_LIMITS, fileSize: maxMegabytes * 1024 * 1024 },
      }),
      new FileFieldInterceptor(fieldName),
    ),
  );
}

/** Binds the upload of a `FileUpload` route whose field is named `file`. */
export const RequiredFile = createParamDecorator((data, context) => {
  const { files } = context.switchToHttp().getRequest();
  if (!Array.isArray(files) || files.length === 0) {
    throw new ValidationError({ file: 'A file is required in this multipart field' });
  }
  if (files[0].size === 0) {
    throw new BadRequestError('INVALID_FILE', `File ${files[0].originalname} is empty`);
  }
  return files[0];
});
