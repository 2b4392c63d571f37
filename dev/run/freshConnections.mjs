import http from 'node:http';

// Loaded into the Firebase CLI. It tells its one functions process what to run on one channel and
// sends the request on another. Over a connection that is already open, the request can arrive
// first and reach the wrong function, or meet the connection just as it closes.
http.globalAgent = new http.Agent({ keepAlive: false });
