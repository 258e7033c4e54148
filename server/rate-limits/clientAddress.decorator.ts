import {createParamDecorator} from '@nestjs/common';
import type {Request} from 'express';
import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_BYTE_COUNT = 8;

/** An IPv6 subscriber controls a whole /64, so that prefix is the caller. */
export const getCallerKey = (ipAddress = ''): string => {
  if (!ipaddr.isValid(ipAddress)) {
    return 'unknown';
  }
  return ipaddr
    .process(ipAddress)
    .toByteArray()
    .slice(0, IPV6_PREFIX_BYTE_COUNT)
    .join('.');
};

/** Injects the caller's address as a rate limit's subject, honouring TRUSTED_PROXIES. */
export const ClientAddress = createParamDecorator((_data, context) =>
  getCallerKey(context.switchToHttp().getRequest<Request>().ip),
);
