import { ERROR_STATUS, type ErrorBody, type ErrorCode } from '@care/contract';
import type { INestApplication } from '@nestjs/common';
import { ApiProperty, DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { version } from '../../package.json';
import { SECURITY_SCHEMES } from '../access/open-to';

class ErrorBodyDto implements ErrorBody {
  @ApiProperty({ type: String, enum: Object.keys(ERROR_STATUS) })
  code!: ErrorCode;
  @ApiProperty() message!: string;
  @ApiProperty({ required: false }) field?: string;
}

export function serveApiDocs(app: INestApplication): void {
  const { accessToken, setting, feedKey } = SECURITY_SCHEMES;
  const outline = new DocumentBuilder()
    .setTitle('Care Home Messaging')
    .setVersion(version)
    .addBearerAuth(undefined, accessToken)
    .addApiKey({ type: 'apiKey', in: 'header', name: setting }, setting)
    .addBearerAuth({ type: 'http', bearerFormat: 'feed key' }, feedKey)
    .addGlobalResponse({
      status: 'default',
      description: 'A refusal or a failure',
      type: ErrorBodyDto,
    })
    .build();
  SwaggerModule.setup(
    'api-docs',
    app,
    () => SwaggerModule.createDocument(app, outline),
    {
      raw: ['json'],
      customSiteTitle: 'Care Home Messaging API',
      // Otherwise the page sends its own address to an outside validator.
      swaggerOptions: { validatorUrl: null },
    },
  );
}
