FROM golang:1.26 AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -ldflags=-s -o /jornada ./cmd/jornada

# The binary embeds its migrations, time zones, places file and web pages. The image adds CA certificates.
FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /jornada /usr/local/bin/jornada
ENV HTTP_ADDR=:8080
EXPOSE 8080
ENTRYPOINT ["/usr/local/bin/jornada"]
CMD ["serve"]
