import {
  MAX_IMPORT_BYTES,
  type OperatorPlace,
  type Page,
  type PlaceImportResult,
} from '@adey/core';
import {
  applyDecorators,
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Post,
  Put,
  Query,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import { Access, CurrentUser } from '../../auth/access';
import { MULTIPART_FIELD_LIMITS } from '../../common/multipart-limits';
import { Refusal } from '../../common/refusal';
import type { UserRow } from '../../database/schema/users';
import {
  CreatePlaceDto,
  PlaceImportDto,
  PlaceListQueryDto,
  UpdatePlaceDto,
} from './operator-places.dto';
import { OperatorPlacesService } from './operator-places.service';
import { PlaceImportService } from './place-import.service';

const UPLOAD_LIMITS = { ...MULTIPART_FIELD_LIMITS, fileSize: MAX_IMPORT_BYTES };

function AcceptCsv(): MethodDecorator {
  return applyDecorators(
    HttpCode(HttpStatus.OK),
    ApiConsumes('multipart/form-data'),
    ApiBody({ type: PlaceImportDto }),
    UseInterceptors(FileInterceptor('file', { limits: UPLOAD_LIMITS })),
  );
}

function requireFileBytes(file: Express.Multer.File | undefined): Buffer {
  if (file) return file.buffer;
  throw new Refusal('invalid_input', 'The multipart field file is missing', { file: 'required' });
}

@Controller('operator/places')
@Access('operator')
export class OperatorPlacesController {
  constructor(
    private readonly places: OperatorPlacesService,
    private readonly imports: PlaceImportService,
  ) {}

  @Get()
  listPlaces(@Query() { q, cursor }: PlaceListQueryDto): Page<OperatorPlace> {
    return this.places.listPlaces(q, cursor);
  }

  @Get(':id')
  getPlace(@Param('id') id: string): OperatorPlace {
    return this.places.getPlace(id);
  }

  @Post()
  createPlace(
    @CurrentUser() operator: UserRow,
    @Body() dto: CreatePlaceDto,
  ): Promise<OperatorPlace> {
    return this.places.createPlace(operator.id, dto);
  }

  @Put(':id')
  updatePlace(
    @CurrentUser() operator: UserRow,
    @Param('id') id: string,
    @Body() dto: UpdatePlaceDto,
  ): Promise<OperatorPlace> {
    return this.places.updatePlace(operator.id, id, dto);
  }

  @Delete(':id')
  removePlace(@CurrentUser() operator: UserRow, @Param('id') id: string): Promise<OperatorPlace> {
    return this.places.removePlace(operator.id, id);
  }

  @Post('import/preview')
  @AcceptCsv()
  previewImport(@UploadedFile() file?: Express.Multer.File): Promise<PlaceImportResult> {
    return this.imports.previewImport(requireFileBytes(file));
  }

  @Post('import')
  @AcceptCsv()
  importPlaces(
    @CurrentUser() operator: UserRow,
    @UploadedFile() file?: Express.Multer.File,
  ): Promise<PlaceImportResult> {
    return this.imports.importPlaces(operator.id, requireFileBytes(file));
  }
}
