server:
  url: https://lintel.example.com
  # Replace both with the pins of your server's current key and its backup key.
  publicKeyPins:
    - AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA=
    - BBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBB=

# The "pair" command prints the entrance IDs.
relays:
  - entranceIds: [11111111-1111-4111-8111-111111111111]
    driver: shelly
    url: http://192.168.1.40
    password: 'replace me'

  - entranceIds: [22222222-2222-4222-8222-222222222222]
    driver: 2n
    url: https://192.168.1.41
    verifyCertificate: false
    username: lintel
    password: 'replace me'

  - entranceIds: [33333333-3333-4333-8333-333333333333]
    driver: doorbird
    url: http://192.168.1.42
    username: ghijkl0001
    password: 'replace me'

  - entranceIds: [44444444-4444-4444-8444-444444444444]
    driver: http
    url: http://192.168.1.43
    password: 'replace me'
    holdSeconds: 15
    pulse:
      method: PUT
      path: /door/1
      contentType: application/xml
      body: <cmd>open</cmd>
      expectedText: <statusCode>1</statusCode>
    statusPath: /status
