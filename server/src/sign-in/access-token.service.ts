export { AccessTokenService } from '../access/access-token.service';
