// The queries about implements and mixes, for useQuery.

const createQuery = (serviceName, read) => ({
    read: (services, id) => read(services[serviceName], id),
    subscribe: (services, id, listener) =>
        services[serviceName].subscribe(listener)
});

export const IMPLEMENTS_QUERY = createQuery('implements', service =>
    service.listImplements()
);

/** The implement with the given id; null when there is none. */
export const IMPLEMENT_QUERY = createQuery('implements', (service, id) =>
    id ? service.getImplement(id) : null
);

export const MIXES_QUERY = createQuery('mixes', service => service.listMixes());

/** The mix with the given id; null when there is none. */
export const MIX_QUERY = createQuery('mixes', (service, id) =>
    id ? service.getMix(id) : null
);
